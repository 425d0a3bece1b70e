from django.urls import path

from apps.chat import views

urlpatterns = [
    path("conversations", views.ConversationListView.as_view()),
    path("conversations/unread-count", views.UnreadCountView.as_view()),
    path("conversations/<uuid:conversation_id>", views.ConversationDetailView.as_view()),
    path("conversations/<uuid:conversation_id>/messages", views.MessageListView.as_view()),
]
